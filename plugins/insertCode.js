const { CodeGenerator } = require("expo/config-plugins");

/**
 * Returns `source` with `code` below the first line that matches `after`, and throws if none does.
 * A repeated prebuild replaces the block with the same `tag`.
 * @param {string} source
 * @param {{ tag: string, after: RegExp, code: string }} insertion
 * @returns {string}
 */
function insertCode(source, { tag, after, code }) {
	return CodeGenerator.mergeContents({
		src: source,
		newSrc: code,
		tag: `whittle-${tag}`,
		anchor: after,
		offset: 1,
		comment: "//",
	}).contents;
}

module.exports = { insertCode };
