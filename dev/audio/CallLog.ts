export interface RecordedCall {
  /** The audio clock at the time of the call. */
  timeSec: number;
  target: object;
  methodName: string;
  args: unknown[];
  result?: object;
}

/** The Web Audio calls made on one fake context, which `renderRecording` replays. */
export class CallLog {
  readonly calls: RecordedCall[] = [];

  constructor(readonly getTimeSec: () => number) {}

  recordCall(
    target: object,
    methodName: string,
    args: unknown[],
    result?: object,
  ) {
    this.calls.push({
      timeSec: this.getTimeSec(),
      target,
      methodName,
      args,
      result,
    });
  }
}
