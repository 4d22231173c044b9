/** Takes the place of the backend call, with the same `send(report)`. */
export function fakeSender(outcome: 'succeed' | 'timeout' | 500) {
  const sender = {
    outcome,
    tries: [],
    async send(report) {
      sender.tries.push(report);
      if (sender.outcome === 'timeout') await new Promise((done) => setTimeout(done, 15_000));
      if (sender.outcome !== 'succeed') throw new Error(`The try failed: ${sender.outcome}`);
    },
    install: () => void jest.spyOn(require('../../src/lib/feedback'), 'reportSender').mockReturnValue(sender),
  };
  return sender;
}
