import chunk from "lodash/chunk";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Touchable from "@/components/Touchable";
import { RADIUS } from "@/theme/metrics";

const CELL_PADDING = 3;

type Option = { value: string; label: string; backgroundColor: string; content: ReactNode };

type Props = {
	label: string;
	options: readonly Option[];
	columnCount: number;
	value: string;
	onChange: (value: string) => void;
};

/** A radio group of tiles, in rows of `columnCount`. */
export default function OptionGrid({
	label,
	options,
	columnCount,
	value,
	onChange,
}: Props): ReactNode {
	return (
		<View role="radiogroup" aria-label={label} style={styles.grid}>
			{chunk(options, columnCount).map((rowOptions, rowIndex) => (
				<View key={rowIndex} style={styles.row}>
					{rowOptions.map((option) => (
						<Touchable
							key={option.value}
							role="radio"
							aria-label={option.label}
							aria-checked={option.value === value}
							onPress={() => onChange(option.value)}
							style={styles.cell}
						>
							<View style={[styles.tile, { backgroundColor: option.backgroundColor }]}>
								{option.content}
							</View>
						</Touchable>
					))}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { marginHorizontal: -CELL_PADDING },
	row: { flexDirection: "row" },
	cell: { flex: 1, padding: CELL_PADDING },
	tile: { alignItems: "center", justifyContent: "center", height: 42, borderRadius: RADIUS.field },
});
