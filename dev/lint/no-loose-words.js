// Words for users go through `t`, at the moment when they are needed.

/** A capitalised word, or two words in a row. Codes, ids and style values look like neither. */
const WORDS = /^\W*[A-Z][a-z]+(?:$|[\s.,:!?…'’])|[a-z]{2,}[,.:]? [a-z]{2,}/;
/** One lower-case word is enough beside a value, as in `${count} tools`. */
const WORD_BESIDE_A_VALUE = /(?:^| )[A-Za-z]{2,} $|^[,.:]? [A-Za-z]{2,}/;

/** Their text is for developers, or is a name that the code goes by. */
const NOT_FOR_USERS =
  /^(t|(Aggregate)?Error|require|console\.\w+|logger\.\w+|z\.literal|.*\.(navigate|push|replace|popTo|jumpTo))$/;
const NAMING_KEYS =
  /^(name|ownName|screen|under|code|key|boxShadow|d|transform|viewBox|initialRouteName)$/;

function isExempt(node, source) {
  const { parent } = node;
  if (/^(Import|Export|TS(Literal|Property|Module)|SwitchCase)/.test(parent.type)) return true;
  if (parent.type === "BinaryExpression" && parent.operator !== "+") return true;
  if (parent.type === "Property" && parent.key === node) return true;
  if (parent.type === "Property" && parent.key.name === "defaultValue_one") return true;
  if (NAMING_KEYS.test(parent.key?.name ?? parent.name?.name ?? "")) return true;

  const callee = parent.callee && source.getText(parent.callee);
  const isRoute = !/\.(push|replace)$/.test(callee) || /navigation|Actions/.test(callee);
  return !!callee && NOT_FOR_USERS.test(callee) && isRoute;
}

module.exports = {
  create(context) {
    const { sourceCode } = context;
    function check(node, hasWords) {
      if (!hasWords || isExempt(node, sourceCode)) return;
      context.report({ node, message: "Words for users go through t(), as a whole sentence." });
    }
    return {
      JSXText: (node) => check(node, /\p{L}/u.test(node.value) && node.value.trim() !== "Toolhand"),
      Literal: (node) =>
        check(
          node,
          typeof node.value === "string" && node.value !== "Toolhand" && WORDS.test(node.value),
        ),
      TemplateLiteral: (node) =>
        check(
          node,
          node.quasis.some(
            ({ value }) => WORDS.test(value.raw) || WORD_BESIDE_A_VALUE.test(value.raw),
          ),
        ),
      "CallExpression[callee.name='t']:not(:function *)"(node) {
        context.report({
          node,
          message: "The language is not known yet. Call t() inside a function.",
        });
      },
    };
  },
};
