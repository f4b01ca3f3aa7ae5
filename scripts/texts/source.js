import { readFileSync } from 'node:fs';
import { parse, VisitorKeys } from 'espree';

const OPTIONS = {
  ecmaVersion: 'latest',
  sourceType: 'module',
  ecmaFeatures: { jsx: true },
  loc: true,
  comment: true,
};

const EXEMPTION = /not translated/i;
const SENTENCE =
  /^\W*\p{Lu}\p{Ll}+([\s.…?!:,'’]|$)|(^|\s)\p{L}{2,}[.,:]?\s+\S|\S\s+\p{L}{2,}(\W|$)/u;
const PROPER_NAMES =
  /\b(Event Sales|Excel|Edge|Firefox|Chrome|Safari|Android|Windows|Mac|Linux|Bearer)\b/g;
const WORD = /\p{L}\p{Ll}/u;
const SHOWN_KEY = /^(aria-label|label|title|subtitle|placeholder|hint|message|caption|detail)$/;
const CODE_KEY =
  /^(name|tab|screen|key|type|font\w*|\w*Tags|\w*agTypes|tags?|initialRouteName|d|transform|boxShadow|preserveAspectRatio|textMode|Authorization)$/;
const CODE_CALL =
  /^(navigate|push|replace|popTo|openInTab|invalidateTags|require|requireNative\w+|includes|getEnforcing|querySelector\w*|matchMedia|warn|error|info)$/;
// Anywhere inside one of these, a lone word names a cache tag, a tab or a screen.
const NAMES_CODE = /^(\w*Tags|opens|screen|ofEvent|inTab|openedByLink|useFirstBeside)$/;
const TRANSPARENT =
  /^(Conditional|Logical|Array|Chain)Expression$|^JSXExpressionContainer$|^SpreadElement$/;

const nameOf = (node) => node?.name ?? node?.property?.name ?? node?.value;
const isFunction = ({ type }) => /Function/.test(type);
const namesCode = ({ callee, key, id }) => NAMES_CODE.test(nameOf(callee ?? key ?? id));

function wordsOf(node) {
  if (node.type === 'JSXText') return node.value.trim();
  if (node.type === 'TemplateLiteral') return node.quasis.map(({ value }) => value.raw).join('${}');
  return node.type === 'Literal' && typeof node.value === 'string' ? node.value : '';
}

function isShown(node, ancestors, words) {
  const index = ancestors.findLastIndex(({ type }) => !TRANSPARENT.test(type));
  const [holder, child] = [ancestors[index], ancestors[index + 1] ?? node];
  if (node.type === 'JSXText') return WORD.test(words);
  if (/^(Import|Export)/.test(holder.type) || holder.type === 'SwitchCase') return false;
  if (holder.type === 'BinaryExpression' && holder.operator !== '+') return false;
  if (holder.key === child || holder.property === child) return false;
  const key = holder.type === 'JSXAttribute' ? holder.name.name : nameOf(holder.key);
  if (SHOWN_KEY.test(key) || /^JSX(Element|Fragment)$/.test(holder.type)) return WORD.test(words);
  // A sheet of a spreadsheet shows its name.
  if (key === 'name' && ancestors[index - 1].properties?.some((one) => nameOf(one.key) === 'rows'))
    return true;
  if (!/\s/.test(words) && ancestors.some(namesCode)) return false;
  const isName =
    !/\s/.test(words) ||
    !['name', 'push', 'replace', 'error'].includes(key ?? nameOf(holder.callee));
  if (isName && (CODE_KEY.test(key) || CODE_CALL.test(nameOf(holder.callee)))) return false;
  return SENTENCE.test(words);
}

/** A file's texts: those that it `uses` through `t`, those that go `bare`, and `misuses` of `t`. */
export function readTexts(file) {
  const program = parse(readFileSync(file, 'utf8'), OPTIONS);
  const exempt = program.comments.filter(({ value }) => EXEMPTION.test(value));
  const found = { uses: [], bare: [], misuses: [] };
  const add = (list, node, text) => list.push({ place: `${file}:${node.loc.start.line}`, text });

  const visit = (node, ancestors, inExempt) => {
    const isExempt =
      inExempt ||
      exempt.some(({ loc }) => loc.end.line + 1 === node.loc.start.line && node !== program);
    const isUse = node.type === 'CallExpression' && node.callee.name === 't';
    if (isUse) {
      const text = node.arguments[0]?.value;
      if (typeof text === 'string') add(found.uses, node, text);
      else add(found.misuses, node, 't() takes the text itself, in plain quotes');
      if (!ancestors.some(isFunction)) {
        add(found.misuses, node, 't() outside a function would keep the first language');
      }
      const keys = node.arguments[1]
        ? node.arguments[1].properties?.map(({ key }) => nameOf(key))
        : [];
      if (text && keys?.every(Boolean)) found.uses.at(-1).values = keys;
    }
    const words = wordsOf(node);
    if (
      words &&
      !isExempt &&
      isShown(node, ancestors, words.replace(PROPER_NAMES, '').replaceAll('${}', '0'))
    ) {
      add(found.bare, node, words);
      found.bare.at(-1).within = ancestors.map((one) => nameOf(one.callee ?? one.key));
    }
    const children = isUse
      ? node.arguments.slice(1)
      : VisitorKeys[node.type].flatMap((key) => node[key] ?? []);
    for (const child of children) if (child) visit(child, [...ancestors, node], isExempt);
  };
  visit(program, [], false);
  return found;
}
