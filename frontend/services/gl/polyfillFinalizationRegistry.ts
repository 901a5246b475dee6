/** Never calls its cleanup callback, which the ECMAScript specification permits. */
class NoopFinalizationRegistry {
  register(): void {}

  unregister(): boolean {
    return false;
  }
}

// three's WebGLRenderer constructs a FinalizationRegistry, which Hermes lacks. It only prunes the
// bookkeeping of objects that are collected without `dispose()`, and `releaseGpuObjects` calls that.
if (typeof FinalizationRegistry === 'undefined') {
  Object.assign(globalThis, { FinalizationRegistry: NoopFinalizationRegistry });
}
