import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Card from "./Card";
import Separator from "./Separator";

type Props = { children: ReactNode };

/** A card of rows with a separator between adjacent rows. */
export default function ListCard({ children }: Props): ReactNode {
	const rows = Children.toArray(children).filter(isValidElement);
	return (
		<Card style={styles.card}>
			{rows.map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Separator />}
					{row}
				</Fragment>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingVertical: 0 },
});
