nodeLinker: hoisted
verifyDepsBeforeRun: install
savePrefix: ''
ignoredBuiltDependencies:
  - esbuild
