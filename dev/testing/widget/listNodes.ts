/** Lists a widget tree's nodes, depth first. The iOS tree has `children` inside `props`. */
export function listNodes(node) {
	const children = [node.children ?? node.props.children].flat().filter(Boolean);
	return [node, ...children.flatMap(listNodes)];
}
