// A function that runs on the UI thread may call only worklets. A phone crashes on any other call,
// while Jest and a browser notice nothing, so this rule follows each call to its declaration.
const ts = require('typescript');

/** The worklets plugin moves the function arguments of these to the UI thread. */
const UI_CALLBACK_TAKERS =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|scheduleOnUI|on(Begin|Start|Update|Change|End|Finalize|Touches\w+))$/;

const UI_LIBRARIES = /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;
const BUILT_INS = /node_modules\/typescript\/lib\//;

function hasDirective(declaration) {
  const first = declaration.body?.statements?.[0];
  return Boolean(first && ts.isExpressionStatement(first) && first.expression.text === 'worklet');
}

module.exports = {
  meta: {
    type: 'problem',
    messages: { notWorklet: "{{name}} runs on the UI thread, so it must begin with 'worklet'." },
  },
  create(context) {
    const { program, esTreeNodeToTSNodeMap } = context.sourceCode.parserServices;
    const checker = program.getTypeChecker();

    function declarationOf(node) {
      const type = checker.getTypeAtLocation(esTreeNodeToTSNodeMap.get(node));
      return type.getNonNullableType().getCallSignatures()[0]?.declaration;
    }

    function takesUiCallback({ type, callee }) {
      if (type !== 'CallExpression') return false;
      if (!UI_CALLBACK_TAKERS.test((callee.property ?? callee).name)) return false;
      return UI_LIBRARIES.test(declarationOf(callee)?.getSourceFile().fileName);
    }

    function isUiFunction(node) {
      if (!node.type.includes('Function')) return false;
      return hasDirective(esTreeNodeToTSNodeMap.get(node)) || takesUiCallback(node.parent);
    }

    function requireWorklet(node) {
      const declaration = declarationOf(node);
      if (!declaration || hasDirective(declaration)) return;
      const { fileName } = declaration.getSourceFile();
      if (UI_LIBRARIES.test(fileName) || BUILT_INS.test(fileName)) return;
      context.report({
        node,
        messageId: 'notWorklet',
        data: { name: context.sourceCode.getText(node) },
      });
    }

    return {
      CallExpression(call) {
        const onUiThread = context.sourceCode.getAncestors(call).some(isUiFunction);
        if (onUiThread) requireWorklet(call.callee);
        const callsItsArguments = onUiThread && call.callee.name !== 'scheduleOnRN';
        if (callsItsArguments || takesUiCallback(call)) {
          call.arguments.filter(({ type }) => type === 'Identifier').forEach(requireWorklet);
        }
      },
    };
  },
};
