"""`python -m dev.reference_tokenizer VOCABULARY_FILE`: SentencePiece's results, for the app's tokenizer tests.

For each text of the JSON list on standard input, it prints the token IDs and the text that they decode to.
"""

import json
import sys

from sentencepiece import SentencePieceProcessor

if __name__ == "__main__":
    vocabulary = SentencePieceProcessor(model_file=sys.argv[1])
    sequences = [vocabulary.encode(text) for text in json.load(sys.stdin)]
    json.dump([{"tokenIds": token_ids, "text": vocabulary.decode(token_ids)} for token_ids in sequences], sys.stdout)
