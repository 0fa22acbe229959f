/**
 * Wraps a step that brings something in line with the latest wishes. Runs never overlap, and calls
 * made during one cause a single further run. The step must not reject.
 */
export function inTurn(step: () => Promise<void>): () => void {
  let running = false;
  let wanted = false;
  async function run(): Promise<void> {
    running = true;
    while (wanted) {
      wanted = false;
      await step();
    }
    running = false;
  }
  return () => {
    wanted = true;
    if (!running) void run();
  };
}
