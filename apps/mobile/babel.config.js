// Metro applies this preset by default, but Jest's platform presets do not.
module.exports = { presets: ["babel-preset-expo"] };
