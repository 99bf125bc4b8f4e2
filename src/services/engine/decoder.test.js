import { decodeGreedily } from './decoder';

test('stops at the length limit when the model never selects the end token', async () => {
  const network = {
    createTensor: (type, data) => ({ type, data }),
    encoder: { run: async () => ({}) },
    decoder: {
      inputMetadata: [],
      run: async () => ({ next_ids: { data: [7] } }),
    },
    endId: 0,
  };

  const targetIds = await decodeGreedily(network, [5, 0]);

  expect(targetIds).toHaveLength(14);
});
