/** A subscription that the platform can end with an error. */
export class SensorSubscription {
  private unsubscribe: (() => void) | null = null;
  private hasFailed = false;

  constructor(
    private readonly subscribe: (onError: () => void) => Promise<() => void>,
    private readonly onEnd?: () => void,
  ) {}

  /** Replaces a subscription that has failed. Calls must not overlap. */
  async setIsActive(isActive: boolean): Promise<void> {
    if (this.unsubscribe && (!isActive || this.hasFailed)) {
      this.unsubscribe();
      this.unsubscribe = null;
      this.onEnd?.();
    }
    if (!isActive || this.unsubscribe) return;

    this.hasFailed = false;
    this.unsubscribe = await this.subscribe(() => {
      this.hasFailed = true;
      this.onEnd?.();
    });
  }
}
