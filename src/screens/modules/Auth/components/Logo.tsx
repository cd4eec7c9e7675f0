import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import logo from "../../../../../assets/icons/logo.png";

export default function Logo(): ReactNode {
	return <Image aria-hidden source={logo} style={styles.logo} />;
}

const styles = StyleSheet.create({
	logo: { width: 64, height: 64 },
});
