// Metro applies this preset by default; Jest reads it from this file.
module.exports = { presets: ['babel-preset-expo'] };
