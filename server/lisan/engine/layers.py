"""The layers of Marian's transformer as ONNX nodes. Activations have the shape (batch, position, feature)."""

import math

import numpy as np

from lisan.engine.graph_builder import FUSED_DOMAIN, GraphBuilder
from lisan.engine.marian_reader import MarianModel

LAYER_NORM_EPSILON = 1e-6
SIGNED_ZERO_POINT = 128


class LayerBuilder(GraphBuilder):
    def __init__(self, model: MarianModel) -> None:
        super().__init__()
        self._model = model

    def add_embedding(self, table: str, multiplier: float, token_ids: str) -> str:
        scale = self.add_constant(math.sqrt(self._model.config.embedding_size) / multiplier, np.float32)
        return self.add_node("DequantizeLinear", self.add_node("Gather", table, token_ids), scale)

    def add_position_encoding(self, embedding: str, positions: str) -> str:
        """Add sines and cosines of `positions`, a float tensor whose last dimension is 1."""
        frequencies = 0.0001 ** np.linspace(0, 1, self._model.config.embedding_size // 2)
        angles = self.add_node("Mul", positions, self.add_constant(frequencies, np.float32))
        encoding = self.add_node("Concat", self.add_node("Sin", angles), self.add_node("Cos", angles), axis=-1)
        return self.add_node("Add", embedding, encoding)

    def add_quantized_product(
        self,
        hidden: str,
        hidden_multiplier: float,
        weights: str,
        weight_multiplier: float,
        bias: str,
        hidden_zero_point: int = SIGNED_ZERO_POINT,
    ) -> str:
        """Compute `hidden @ weights + bias` in 8-bit integers.

        `hidden_multiplier` is fixed, so a sentence's result does not depend on the rest of its batch.
        """
        hidden_scale = self.add_constant(1 / hidden_multiplier, np.float32)
        weight_scale = self.add_constant(1 / weight_multiplier, np.float32)
        zero_point = self.add_constant(hidden_zero_point, np.uint8)
        quantized = self.add_node("QuantizeLinear", hidden, hidden_scale, zero_point)
        inputs = [quantized, weights, hidden_scale, weight_scale, zero_point, "", bias]
        return self.add_node("MatMulIntegerToFloat", *inputs, domain=FUSED_DOMAIN)

    def add_linear(self, hidden: str, prefix: str, suffix: str, hidden_zero_point: int = SIGNED_ZERO_POINT) -> str:
        """Apply the matrix `{prefix}_W{suffix}` and, if the model has it, the bias `{prefix}_b{suffix}`."""
        matrix_name, bias_name = f"{prefix}_W{suffix}", f"{prefix}_b{suffix}"
        matrix = self._model.matrices[matrix_name]
        return self.add_quantized_product(
            hidden,
            hidden_multiplier=self._model.vectors[f"{matrix_name}_QuantMultA"].item(),
            weights=self.add_constant(matrix.values, np.int8),
            weight_multiplier=matrix.multiplier,
            bias=self.add_vector(bias_name) if bias_name in self._model.vectors else "",
            hidden_zero_point=hidden_zero_point,
        )

    def add_attention_memory(self, hidden: str, prefix: str) -> tuple[str, str]:
        """Return the keys and values of `hidden`, each of shape (batch, head, position, head feature)."""
        config = self._model.config
        shape = self.add_constant([0, 0, config.head_count, config.embedding_size // config.head_count], np.int64)

        def project_to_heads(suffix: str) -> str:
            heads = self.add_node("Reshape", self.add_linear(hidden, prefix, suffix), shape)
            return self.add_node("Transpose", heads, perm=[0, 2, 1, 3])

        return project_to_heads("k"), project_to_heads("v")

    def add_attention(self, hidden: str, keys: str, values: str, source_mask: str, prefix: str) -> str:
        inputs = [self.add_linear(hidden, prefix, "q"), keys, values, "", source_mask]
        context = self.add_node(
            "MultiHeadAttention", *inputs, num_heads=self._model.config.head_count, domain=FUSED_DOMAIN
        )
        return self._add_residual_norm(self.add_linear(context, prefix, "o"), hidden, f"{prefix}_Wo")

    def add_feed_forward(self, hidden: str, prefix: str) -> str:
        # Quantization with zero point 0 clamps negative values to zero, which is the ReLU between the two matrices.
        output = self.add_linear(self.add_linear(hidden, prefix, "1"), prefix, "2", hidden_zero_point=0)
        return self._add_residual_norm(output, hidden, f"{prefix}_ffn")

    def add_recurrent_unit(self, hidden: str, state: str, prefix: str) -> tuple[str, str]:
        """Apply one step of an SSRU (simpler simple recurrent unit). Return its output and next state."""
        forget_gate = self.add_node("Sigmoid", self.add_linear(hidden, prefix, "f"))
        candidate = self.add_linear(hidden, prefix, "")
        retained = self.add_node("Mul", forget_gate, self.add_node("Sub", state, candidate))
        next_state = self.add_node("Add", candidate, retained)
        return self._add_residual_norm(self.add_node("Relu", next_state), hidden, f"{prefix}_ffn"), next_state

    def add_vector(self, name: str) -> str:
        return self.add_constant(self._model.vectors[name], np.float32)

    def _add_residual_norm(self, output: str, residual: str, prefix: str) -> str:
        inputs = [self.add_vector(f"{prefix}_ln_scale"), self.add_vector(f"{prefix}_ln_bias")]
        # ONNX Runtime would fuse an Add into SkipLayerNormalization, whose CPU kernel is several times slower.
        total = self.add_node("Sum", output, residual)
        return self.add_node("LayerNormalization", total, *inputs, epsilon=LAYER_NORM_EPSILON)
