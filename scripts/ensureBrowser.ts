import { execSync } from 'node:child_process';
import { findBrowser } from './findBrowser';

if (!findBrowser()) execSync('npx playwright install chromium', { stdio: 'inherit' });
