import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import * as v from 'valibot';
import { REPOSITORY_DIRECTORY } from '../scripts/processes';
import type { Bundle } from './bundleViolations';
import { introspectedConfigSchema, type IntrospectedConfig } from './permissionViolations';

// The Hermes compiler has no binary for Linux on Arm.
export const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

const EXPORT_DIRECTORY = 'dist';
// esbuild starts each bundled module with a comment that holds its path.
const MODULE_COMMENT_PATTERN = /(?<=^\/\/ )\S+\.(?:[cm]?js|json|tsx?)$/gm;

const platformMetadataSchema = v.object({ bundle: v.string() });
const exportMetadataSchema = v.object({
  fileMetadata: v.object({ android: platformMetadataSchema, ios: platformMetadataSchema }),
});
const sourceMapSchema = v.object({
  sources: v.array(v.string()),
  sourcesContent: v.array(v.nullable(v.string())),
});

/** Resolves to the command's standard output. Rejects when its exit code is not 0. */
async function runCommand(command: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, { cwd: REPOSITORY_DIRECTORY });
  return stdout;
}

function readRepositoryFile(relativePath: string): Buffer {
  return readFileSync(path.join(REPOSITORY_DIRECTORY, relativePath));
}

function readJsonFile(relativePath: string): unknown {
  return JSON.parse(readRepositoryFile(relativePath).toString());
}

function readAppBundle(platform: 'android' | 'ios'): Bundle {
  const metadata = v.parse(exportMetadataSchema, readJsonFile(`${EXPORT_DIRECTORY}/metadata.json`));
  const bundlePath = `${EXPORT_DIRECTORY}/${metadata.fileMetadata[platform].bundle}`;
  const sourceMap = v.parse(sourceMapSchema, readJsonFile(`${bundlePath}.map`));

  const sources = sourceMap.sources.map((sourcePath, index) => ({
    path: sourcePath.replace(/^\//, ''),
    code: sourceMap.sourcesContent[index] ?? '',
  }));
  return { name: platform, content: readRepositoryFile(bundlePath), sources };
}

export async function buildAppBundles(): Promise<Bundle[]> {
  const options = [
    '--platform=android',
    '--platform=ios',
    `--output-dir=${EXPORT_DIRECTORY}`,
    '--source-maps',
  ];
  if (!CAN_COMPILE_BYTECODE) options.push('--no-bytecode');
  await runCommand('npx', ['expo', 'export', ...options]);

  return [readAppBundle('android'), readAppBundle('ios')];
}

export async function buildFunctionsBundle(): Promise<Bundle> {
  await runCommand('npm', ['run', 'bundle', '--workspace=functions']);

  const content = readRepositoryFile('functions/lib/index.js');
  const modulePaths = content.toString().match(MODULE_COMMENT_PATTERN) ?? [];
  const sources = modulePaths
    .map((modulePath) => path.posix.join('functions', modulePath))
    .map((sourcePath) => ({ path: sourcePath, code: readRepositoryFile(sourcePath).toString() }));
  return { name: 'functions', content, sources };
}

export async function introspectConfig(): Promise<IntrospectedConfig> {
  const json = await runCommand('npx', ['expo', 'config', '--type=introspect', '--json']);
  return v.parse(introspectedConfigSchema, JSON.parse(json));
}
