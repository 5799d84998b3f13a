import config from '../../playwright.config';

export default { ...config, testDir: '.', testIgnore: [], timeout: 3_600_000, webServer: { ...config.webServer, cwd: '../..' } };
