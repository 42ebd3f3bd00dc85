// The few globals that Hermes, browsers and Node all have.
declare function setTimeout(run: () => void, delayMs?: number): number;
declare function clearTimeout(timer: number | undefined): void;
