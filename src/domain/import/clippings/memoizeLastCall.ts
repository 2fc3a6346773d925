export function memoizeLastCall<Result>(
  compute: (text: string) => Result,
): (text: string) => Result {
  let lastCall: { text: string; result: Result } | undefined;
  return (text) => {
    if (lastCall?.text !== text) lastCall = { text, result: compute(text) };
    return lastCall.result;
  };
}
