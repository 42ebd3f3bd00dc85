/** Runs one check and prints its result. A failure lets the others run, and fails the command. */
export async function check(name: string, work: () => unknown) {
  const start = Date.now();
  try {
    await work();
    console.log(`✓ ${name} (${((Date.now() - start) / 1000).toFixed(1)} s)`);
  } catch (error) {
    console.error(`✗ ${name}\n`, error);
    process.exitCode = 1;
  }
}
