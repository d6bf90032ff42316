import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';

export const ASSETS_DIRECTORY = path.resolve(__dirname, '../../../assets');

/** Wraps `content` in an SVG document whose view box is `width` by `height`. */
export function createSvg(
  width: number,
  height: number,
  content: string
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

/** Rasterizes `svg` at `width` pixels, preserving its aspect ratio. */
export async function writeWebp(
  svg: string,
  width: number,
  outputPath: string
): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  const bytes = await sharp(Buffer.from(svg))
    .resize({ width })
    .webp({ quality: 84, alphaQuality: 90 })
    .toBuffer();
  await writeFile(outputPath, bytes);
}

function getImportName(fileName: string): string {
  return fileName
    .replace(/\W+(\w)/g, (_, letter: string) => letter.toUpperCase())
    .replace(/^\d/, '_$&');
}

/**
 * Writes `index.ts` in `outputDirectory`. Each entry of `tables` becomes an
 * exported constant that maps keys to assets; file names are relative to
 * `outputDirectory`.
 */
export async function writeAssetIndex(
  outputDirectory: string,
  tables: Record<string, Record<string, string>>
): Promise<void> {
  const imports = Object.values(tables)
    .flatMap((fileNames) => Object.values(fileNames))
    .map((name) => `import ${getImportName(name)} from './${name}';`);
  const constants = Object.entries(tables).map(([tableName, fileNames]) => {
    const properties = Object.entries(fileNames).map(
      ([key, name]) => `'${key}': ${getImportName(name)},`
    );
    return `\nexport const ${tableName}: Record<string, number> = {\n${properties.join('\n')}};`;
  });
  const source = ['// Generated file. Do not edit.', ...imports, ...constants];
  const filepath = path.join(outputDirectory, 'index.ts');
  const options = { ...(await resolveConfig(filepath)), filepath };
  await writeFile(filepath, await format(source.join('\n'), options));
}
