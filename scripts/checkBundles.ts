// Exports the iOS and Android release bundles, and checks their sources, styles and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type Platform = 'ios' | 'android';
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };
type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_000_000;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|e2e|test)\//;
const EXPECTED_CLASS_NAME = 'bg-tab-bar';

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportBundles(): void {
  // Hermes ships no bytecode compiler for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])];
  execFileSync('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', ...options], {
    env: { API_URL: 'https://api.example.com', EXPO_OFFLINE: '1', ...process.env },
    stdio: 'inherit',
  });
}

function checkBundle(platform: Platform): void {
  const bundlePath = readJson<ExportMetadata>('metadata.json').fileMetadata[platform].bundle;
  const { sources, sourcesContent } = readJson<SourceMap>(`${bundlePath}.map`);

  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  const devSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains development code`);

  const stylesIndex = sources.findIndex((source) => source.endsWith(`/.cache/${platform}.js`));
  assert.ok(
    sourcesContent[stylesIndex]?.includes(EXPECTED_CLASS_NAME),
    `The ${platform} bundle lacks the compiled style of class=${EXPECTED_CLASS_NAME}`,
  );

  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has byteCount=${byteCount}; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, styled, no development code`);
}

exportBundles();
checkBundle('ios');
checkBundle('android');
