const { resolve } = require('node:path');
const expo = require('@expo/metro-config/babel-transformer');
const esbuild = require('esbuild');
const zod = require('zod/package.json');

const ZOD_PARTS = require.resolve('../src/schema/zod.ts');

/** Zod Mini counts on tree shaking. Without it, its locales and converters add 0.5 MB. */
const shakenZod = () =>
  esbuild.buildSync({ entryPoints: [ZOD_PARTS], bundle: true, format: 'esm', write: false })
    .outputFiles[0].text;

module.exports = {
  transform(file) {
    const isZod = resolve(file.options.projectRoot, file.filename) === ZOD_PARTS;
    return expo.transform(isZod ? { ...file, src: shakenZod() } : file);
  },
  getCacheKey: (options) => `${expo.getCacheKey(options)} ${zod.version} ${esbuild.version}`,
};
