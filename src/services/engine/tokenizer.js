import { normalizeText } from './normalizer';
import { decodeUtf8, encodeUtf8 } from './utf8';

// These values are SentencePiece's.
const PieceType = {
  NORMAL: 1,
  UNKNOWN: 2,
  CONTROL: 3,
  USER_DEFINED: 4,
  BYTE: 6,
};
const SPACE_SYMBOL = '▁';
const UNKNOWN_TEXT = ' ⁇ ';
const UNKNOWN_PENALTY = 10;

/** A SentencePiece unigram tokenizer. docs/engine.md describes `vocabulary`. */
export function createTokenizer(vocabulary) {
  const { pieces, types, endId, normalization } = vocabulary;
  const segmentText = createSegmenter(vocabulary);
  const unknownId = types.indexOf(PieceType.UNKNOWN);
  // A vocabulary with byte fallback lists the 256 bytes in order.
  const firstByteId = types.indexOf(PieceType.BYTE);

  function encodeText(text) {
    const normalized = normalizeText(text, normalization);
    if (!normalized) {
      return [];
    }
    const segments = segmentText(
      ` ${normalized}`.replaceAll(' ', SPACE_SYMBOL),
    );
    const tokenIds = [];
    for (const { id, piece } of segments) {
      if (id !== unknownId) {
        tokenIds.push(id);
      } else if (firstByteId >= 0) {
        encodeUtf8(piece).forEach(byte => tokenIds.push(firstByteId + byte));
      } else if (tokenIds.at(-1) !== unknownId) {
        tokenIds.push(unknownId);
      }
    }
    return tokenIds;
  }

  function getTokenBytes(id) {
    switch (types[id]) {
      case PieceType.BYTE:
        return [id - firstByteId];
      case PieceType.CONTROL:
        return [];
      case PieceType.UNKNOWN:
        return [...encodeUtf8(UNKNOWN_TEXT)];
      default:
        return [...encodeUtf8(pieces[id])];
    }
  }

  function decodeTokens(tokenIds) {
    return decodeUtf8(tokenIds.flatMap(getTokenBytes))
      .replace(/^▁+/, '')
      .replaceAll(SPACE_SYMBOL, ' ');
  }

  return { endId, encodeText, decodeTokens };
}

/** Returns a function that finds the pieces with the highest total score (Viterbi). */
function createSegmenter({ pieces, scores, types }) {
  const idsByPiece = new Map();
  let maxPieceLength = 0;
  let minScore = 0;
  pieces.forEach((piece, id) => {
    if (
      types[id] === PieceType.NORMAL ||
      types[id] === PieceType.USER_DEFINED
    ) {
      idsByPiece.set(piece, id);
      maxPieceLength = Math.max(maxPieceLength, piece.length);
      minScore = Math.min(minScore, scores[id]);
    }
  });
  const unknownId = types.indexOf(PieceType.UNKNOWN);

  return function segmentText(text) {
    // lastSegments[n] ends the best segmentation of the first n code units.
    const lastSegments = [{ totalScore: 0 }];

    function offerSegment(startIndex, piece, id, score) {
      // SentencePiece adds in single precision, which decides near ties.
      const totalScore = Math.fround(
        lastSegments[startIndex].totalScore + score,
      );
      const endIndex = startIndex + piece.length;
      if (totalScore > (lastSegments[endIndex]?.totalScore ?? -Infinity)) {
        lastSegments[endIndex] = { piece, id, totalScore };
      }
    }

    let index = 0;
    for (const character of text) {
      const lengthLimit = Math.min(maxPieceLength, text.length - index);
      for (let length = character.length; length <= lengthLimit; length++) {
        const piece = text.slice(index, index + length);
        const id = idsByPiece.get(piece);
        if (id !== undefined) {
          offerSegment(index, piece, id, scores[id]);
        }
      }
      if (!idsByPiece.has(character)) {
        offerSegment(index, character, unknownId, minScore - UNKNOWN_PENALTY);
      }
      index += character.length;
    }

    const segments = [];
    while (index > 0) {
      segments.push(lastSegments[index]);
      index -= lastSegments[index].piece.length;
    }
    return segments.reverse();
  };
}
