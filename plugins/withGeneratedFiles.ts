import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { withAppGradle } from './nativeEdits';

const GRADLE = `def generateBookAndFonts = tasks.register('generateBookAndFonts', Exec) {
    def npm = System.getProperty('os.name').startsWith('Windows') ? 'npm.cmd' : 'npm'
    workingDir rootDir.parentFile
    commandLine npm, 'run', 'generate'
}
tasks.configureEach { task ->
    if (task.name ==~ /preBuild|createBundle.+JsAndAssets/) task.dependsOn generateBookAndFonts
}`;

const PHASE = 'Generate the book and fonts';
// Xcode does not have the shell's PATH. React Native's own phases find Node by these two files.
const SCRIPT = `set -e
cd "$PROJECT_DIR"
for file in .xcode.env .xcode.env.local; do
  if [ -f $file ]; then . ./$file; fi
done
export PATH="$(dirname "$NODE_BINARY"):$PATH"
cd ..
npm run generate
`.replaceAll('\n', '\\n');

/** Has Xcode and Gradle run `npm run generate`, so that no build bundles a stale book, or none. */
const withGeneratedFiles: ConfigPlugin = (config) =>
  withXcodeProject(withAppGradle(config, 'generated-files', GRADLE), (mod) => {
    const project = mod.modResults;
    const { uuid, firstTarget } = project.getFirstTarget();
    if (project.buildPhase(PHASE, uuid)) return mod;
    project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, uuid, {
      shellPath: '/bin/sh',
      shellScript: SCRIPT,
      alwaysOutOfDate: true,
    });
    // It is added last, and must run before the bundler.
    firstTarget.buildPhases.unshift(firstTarget.buildPhases.pop());
    return mod;
  });

export default withGeneratedFiles;
