import { getDefaultConfig } from 'expo/metro-config.js';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const projectRoot = path.dirname(fileURLToPath(import.meta.url));

// The app's source lies outside this project root.
export default { ...getDefaultConfig(projectRoot), watchFolders: [path.dirname(projectRoot)] };
