"""Small models in Marian's format, with the item names and types of Mozilla's files."""

import struct

import numpy as np
import yaml
from sentencepiece.sentencepiece_model_pb2 import ModelProto

ALIGNMENT = 256
PIECE_TYPES = {"<unk>": ModelProto.SentencePiece.UNKNOWN, "</s>": ModelProto.SentencePiece.CONTROL}
# The vocabularies differ in size, in word order and in the ID of the end token.
SOURCE_PIECES = ["<unk>", "▁eins", "</s>", "▁zwei", "▁drei"]
TARGET_PIECES = ["▁three", "</s>", "▁two", "<unk>", "▁unused", "▁one"]
DICTIONARY = {"▁eins": "▁one", "▁zwei": "▁two", "▁drei": "▁three"}


def create_vector_item(values):
    values = np.asarray(values, np.float32)
    return 0x404, (1, values.size), _pad_bytes(values.tobytes())


def create_matrix_item(values, multiplier, is_embedding=False):
    values = np.asarray(values, np.int8)
    stored_values = values if is_embedding else values.T
    return 0x4101, values.shape, _pad_bytes(stored_values.tobytes() + struct.pack("<f", multiplier))


def create_config_item(overrides=None):
    config = {
        "dim-emb": 32,
        "enc-depth": 1,
        "dec-depth": 1,
        "transformer-heads": 4,
        "dec-cell": "ssru",
        "transformer-ffn-activation": "relu",
    }
    data = yaml.safe_dump(config | (overrides or {})).encode() + b"\0"
    return 0x101, (len(data),), data


def serialize_model(items):
    """`items` maps each name to its type code, shape and data. A default configuration is appended if absent."""
    items = {**items, "special:model.yml": items.get("special:model.yml", create_config_item())}
    header = struct.pack("<2Q", 1, len(items))
    for name, (type_code, shape, data) in items.items():
        header += struct.pack("<4Q", len(name) + 1, type_code, len(shape), len(data))
    header += b"".join(name.encode() + b"\0" for name in items)
    header += b"".join(struct.pack(f"<{len(shape)}i", *shape) for _, shape, _ in items.values())
    padding_length = -(len(header) + 8) % ALIGNMENT
    return _pad_bytes(header + struct.pack("<Q", padding_length)) + b"".join(data for _, _, data in items.values())


def serialize_vocabulary(pieces):
    model = ModelProto()
    for piece in pieces:
        model.pieces.add(piece=piece, score=-1, type=PIECE_TYPES.get(piece, ModelProto.SentencePiece.NORMAL))
    return model.SerializeToString()


def create_layer_items(size, feed_forward_size, encoder_depth, decoder_depth):
    """Return layers with zero weights, so that each only normalizes its input."""
    items = {}

    def add_linear(prefix, suffix, input_size=size, output_size=size):
        items[f"{prefix}_W{suffix}"] = create_matrix_item(np.zeros((input_size, output_size)), 1)
        items[f"{prefix}_W{suffix}_QuantMultA"] = create_vector_item([16])
        if suffix:
            items[f"{prefix}_b{suffix}"] = create_vector_item(np.zeros(output_size))

    def add_sublayer(prefix, square_suffixes, norm_name):
        for suffix in square_suffixes:
            add_linear(prefix, suffix)
        items[f"{prefix}_{norm_name}_ln_scale"] = create_vector_item(np.ones(size))
        items[f"{prefix}_{norm_name}_ln_bias"] = create_vector_item(np.zeros(size))

    def add_layer(prefix, attention_name):
        add_sublayer(f"{prefix}_{attention_name}", ["q", "k", "v", "o"], "Wo")
        add_sublayer(f"{prefix}_ffn", [], "ffn")
        add_linear(f"{prefix}_ffn", "1", output_size=feed_forward_size)
        add_linear(f"{prefix}_ffn", "2", input_size=feed_forward_size)

    for layer in range(1, encoder_depth + 1):
        add_layer(f"encoder_l{layer}", "self")
    for layer in range(1, decoder_depth + 1):
        add_layer(f"decoder_l{layer}", "context")
        add_sublayer(f"decoder_l{layer}_rnn", ["", "f"], "ffn")
    return items


def create_separate_embedding_items(source_embedding, target_embedding):
    return {
        "encoder_Wemb": create_matrix_item(source_embedding, 10, is_embedding=True),
        "decoder_Wemb": create_matrix_item(target_embedding, 10, is_embedding=True),
        "decoder_Wemb_QuantMultA": create_matrix_item([[127]], 127 / 16),
        "decoder_ff_logit_out_b": create_vector_item(np.zeros(len(target_embedding))),
    }


def create_dictionary_items():
    """Return a model with separate vocabularies that translates one word of `DICTIONARY`, then stops.

    Each word has its own feature, which cross-attention copies from the source to the decoder. Every target word
    also has the end token's feature, so the end token wins the second step.
    """
    size = 32
    end_feature = len(DICTIONARY)
    source_embedding = np.zeros((len(SOURCE_PIECES), size))
    target_embedding = np.zeros((len(TARGET_PIECES), size))
    source_embedding[SOURCE_PIECES.index("</s>"), end_feature + 1] = 127
    target_embedding[TARGET_PIECES.index("</s>"), end_feature] = 127
    for feature, (source_piece, target_piece) in enumerate(DICTIONARY.items()):
        source_embedding[SOURCE_PIECES.index(source_piece), feature] = 127
        target_embedding[TARGET_PIECES.index(target_piece), [feature, end_feature]] = 30
    return {
        **create_layer_items(size, feed_forward_size=64, encoder_depth=1, decoder_depth=1),
        **create_separate_embedding_items(source_embedding, target_embedding),
        "decoder_l1_context_Wv": create_matrix_item(np.eye(size), 1),
        "decoder_l1_context_Wo": create_matrix_item(np.eye(size), 1),
    }


def _pad_bytes(data):
    return data + bytes(-len(data) % ALIGNMENT)
