import assert from 'node:assert/strict';
import path from 'node:path';
import Parser from 'web-tree-sitter';
import manifest from '../../../package.json';
import { check } from '../check';
import { ANDROID, filesIn, IOS, node, OUTPUT, read } from './tools';

const GRAMMARS = {
  '.java': 'java',
  '.kt': 'kotlin',
  '.h': 'objc',
  '.m': 'objc',
  '.swift': 'swift',
};
const LIBRARY_SOURCES = [
  'react-native/ReactAndroid/src/main/java',
  'react-native/React/Base',
  'react-native-webrtc/android/src',
  'react-native-webrtc/ios',
  'react-native-screens/android/src',
];
const OBJC_TYPES = {
  NumberTypeAnnotation: 'double',
  StringTypeAnnotation: 'NSString *',
  ArrayTypeAnnotation: 'NSArray *',
};

const androidSources = () => filesIn(`${ANDROID}/java`, /\.(java|kt)$/);
const iosSources = () => filesIn(IOS, /\.(h|m|swift)$/);

/** The grammar has no preprocessor, so React Native's macros are written out. */
const expanded = (source: string) =>
  source
    .replace(/^RCT_EXPORT_MODULE\(\w+\)$/gm, '')
    .replace(/^RCT_EXPORT_METHOD\((.*?)\) \{$/gms, '- (void)$1 {')
    .replace(
      /^RCT_EXPORT_BLOCKING_SYNCHRONOUS_METHOD\((.*?)\) \{$/gms,
      '- (id)$1 {',
    );

async function syntaxErrors() {
  await Parser.init();
  const parser = new Parser();
  const languages = {};
  const errors: string[] = [];
  for (const file of [...androidSources(), ...iosSources()]) {
    const grammar = GRAMMARS[path.extname(file)];
    languages[grammar] ??= await Parser.Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
    );
    parser.setLanguage(languages[grammar]);
    let part = parser.parse(expanded(read(file))).rootNode;
    if (part.hasError) {
      while (part.children.some(child => child.hasError)) {
        part = part.children.find(child => child.hasError);
      }
      errors.push(`${file}:${part.startPosition.row + 1}`);
    }
  }
  return errors;
}

/** The same three steps that Gradle and CocoaPods take. */
async function generateSpecs() {
  const { name, jsSrcsDir, android } = manifest.codegenConfig;
  const schema = `${OUTPUT}/schema.json`;
  await node(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    [schema, jsSrcsDir],
  );
  await node('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schema}`,
    `--outputDir=${OUTPUT}/android`,
    `--libraryName=${name}`,
    `--javaPackageName=${android.javaPackageName}`,
  ]);
  await node('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${process.cwd()}`,
    '--targetPlatform=ios',
    '--forceOutputPath',
    `--outputPath=${OUTPUT}/ios`,
  ]);
  assert.equal(filesIn(`${OUTPUT}/ios`, new RegExp(`/${name}\\.h$`)).length, 1);
  return Object.values(JSON.parse(read(schema)).modules);
}

const javaMethods = (source: string) =>
  [...source.matchAll(/public (?:abstract )?(\w+ \w+)\(([^)]*)\)/g)].map(
    ([, head, parameters]) =>
      `${head}(${parameters.trim().replace(/\s+/g, ' ')})`,
  );

function assertJavaImplements({ moduleName, spec }) {
  const specName = `Native${moduleName}Spec`;
  const [generated] = filesIn(
    `${OUTPUT}/android`,
    new RegExp(`/${specName}\\.java$`),
  );
  const file = androidSources().find(each =>
    read(each).includes(`extends ${specName}`),
  );
  const wanted = javaMethods(read(generated));
  assert.equal(wanted.length, spec.methods.length);
  assert.deepEqual(
    wanted.filter(method => !javaMethods(read(file)).includes(method)),
    [],
  );
  assert.match(
    read(`${ANDROID}/java/app/overshoulder/OvershoulderPackage.java`),
    new RegExp(`return new ${path.basename(file, '.java')}\\(`),
  );
}

function assertObjcImplements({ moduleName, spec }) {
  const source = iosSources()
    .map(read)
    .find(each => each.includes(`RCT_EXPORT_MODULE(${moduleName})`));
  const exported = [
    ...source.matchAll(/^RCT_EXPORT_(\w*)METHOD\((\w+)(.*?)\) \{$/gms),
  ].map(([, blocking, name, rest]) => ({
    name,
    synchronous: !!blocking,
    parameters: rest.match(/\([^)]+\)\w+/g) ?? [],
  }));
  const wanted = spec.methods.map(
    ({ name, typeAnnotation: { params, returnTypeAnnotation } }) => {
      const promises = returnTypeAnnotation.type === 'PromiseTypeAnnotation';
      return {
        name,
        synchronous:
          !promises && returnTypeAnnotation.type !== 'VoidTypeAnnotation',
        parameters: [
          ...params.map(
            each => `(${OBJC_TYPES[each.typeAnnotation.type]})${each.name}`,
          ),
          ...(promises
            ? [
                '(RCTPromiseResolveBlock)resolve',
                '(RCTPromiseRejectBlock)reject',
              ]
            : []),
        ],
      };
    },
  );
  assert.deepEqual(exported, wanted);
}

/** Imports of our own files, of generated specs and of libraries whose source is installed. */
function unresolvedImports() {
  const known = [
    ANDROID,
    IOS,
    `${OUTPUT}/android`,
    ...LIBRARY_SOURCES.map(folder => `node_modules/${folder}`),
  ]
    .flatMap(folder => filesIn(folder, /\.(java|kt|h)$/))
    .map(file => file.replace(/\.(java|kt)$/, ''));
  const classes = androidSources()
    .flatMap(
      file =>
        read(file).match(
          /(?<=^import )(app|com)(\.[a-z]\w*|\.WebRTCModule(?=\.))+\.[A-Z]\w*/gm,
        ) ?? [],
    )
    // Gradle generates these.
    .filter(
      name => !/\.(R|PackageList|ReactNativeApplicationEntryPoint)$/.test(name),
    )
    .map(name => name.replaceAll('.', '/'));
  const headers = iosSources().flatMap(
    file => read(file).match(/(?<=^#import ("|<React\/))[^">]+/gm) ?? [],
  );
  assert.ok(classes.length > 0 && headers.length > 0);
  return [...classes, ...headers].filter(
    name => !known.some(file => file.endsWith(`/${name}`)),
  );
}

export async function checkNativeSources() {
  let modules;
  const modulesFor = (platform: string) =>
    modules.filter(each => !each.excludedPlatforms?.includes(platform));

  await check('Java, Kotlin, Objective-C and Swift sources parse', async () =>
    assert.deepEqual(await syntaxErrors(), []),
  );
  await check('Codegen accepts our specs and the libraries’', async () => {
    modules = await generateSpecs();
    assert.equal(
      modules.length,
      filesIn(manifest.codegenConfig.jsSrcsDir, /\.ts$/).length,
    );
  });
  await check('Java implements and registers every spec', () =>
    modulesFor('android').forEach(assertJavaImplements),
  );
  await check('Objective-C implements every spec', () =>
    modulesFor('iOS').forEach(assertObjcImplements),
  );
  await check('Native imports exist in the installed libraries', () =>
    assert.deepEqual(unresolvedImports(), []),
  );
}
