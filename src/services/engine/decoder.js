import { throwIfCancelled } from '../../utils/cancellation';

// An output has at most `source length * MAX_LENGTH_FACTOR + MAX_LENGTH_MARGIN` tokens, as on the server.
const MAX_LENGTH_FACTOR = 3;
const MAX_LENGTH_MARGIN = 8;

/**
 * Returns the target token IDs of one sentence, without the end token.
 * The graphs run outside the JavaScript thread, and `signal` is checked before each run.
 */
export async function decodeGreedily(
  { createTensor, encoder, decoder, endId },
  sourceIds,
  signal,
) {
  const sourceShape = [1, sourceIds.length];
  const sourceMask = createTensor(
    'int32',
    Array(sourceIds.length).fill(1),
    sourceShape,
  );
  throwIfCancelled(signal);
  const memory = await encoder.run({
    source_ids: createTensor('int32', sourceIds, sourceShape),
    source_mask: sourceMask,
  });

  const inputs = {
    ...memory,
    source_mask: sourceMask,
    previous_ids: createTensor('int32', [0], [1, 1]),
  };
  const states = decoder.inputMetadata.filter(({ name }) =>
    name.startsWith('state_'),
  );
  for (const { name, shape } of states) {
    const size = shape.at(-1);
    inputs[name] = createTensor('float32', Array(size).fill(0), [1, 1, size]);
  }

  const lengthLimit = sourceIds.length * MAX_LENGTH_FACTOR + MAX_LENGTH_MARGIN;
  const targetIds = [];
  while (targetIds.length < lengthLimit) {
    throwIfCancelled(signal);
    inputs.position = createTensor('float32', [targetIds.length], [1]);
    const outputs = await decoder.run(inputs);
    const [tokenId] = outputs.next_ids.data;
    if (tokenId === endId) {
      break;
    }
    targetIds.push(tokenId);
    inputs.previous_ids = outputs.next_ids;
    for (const { name } of states) {
      inputs[name] = outputs[`next_${name}`];
    }
  }
  return targetIds;
}
