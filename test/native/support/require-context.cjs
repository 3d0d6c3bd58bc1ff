const { dirname, resolve } = require('node:path');

/** A Babel plugin that gives Jest the `require.context` with which Metro finds the routes. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path, { filename }) {
      if (!path.get('callee').matchesPattern('require.context')) return;
      const { value } = path.node.arguments[0];
      if (!value) return;
      const folder = JSON.stringify(`${resolve(dirname(filename), value)}/`);
      path.replaceWith(
        template.expression.ast(`Object.assign((key) => require(${folder} + key), {
          keys: () => require('node:fs').readdirSync(${folder}, { recursive: true })
            .filter((file) => file.endsWith('.tsx')).map((file) => './' + file),
        })`),
      );
    },
  },
});
