"""Edits that make the recognizer's ONNX graph faster. Each changes the graph in place."""

from collections.abc import Sequence

import numpy as np
import onnx
from onnx import helper, numpy_helper

from lisan.engine.graph_builder import FUSED_DOMAIN

INPUT_ROWS_PER_FEATURE_ROW = 16
MIN_QUANTIZED_CHANNEL_COUNT = 192
# AVX2 adds pairs of 8-bit products in 16 bits, which larger weights would overflow.
MAX_QUANTIZED_WEIGHT = 63


def select_classes(model: onnx.ModelProto, class_indexes: Sequence[int], class_count: int) -> None:
    """Reduce the output layer from `class_count` classes to those in `class_indexes`."""
    for tensor in model.graph.initializer:
        if tensor.dims[-1:] == [class_count]:
            tensor.CopyFrom(numpy_helper.from_array(numpy_helper.to_array(tensor)[..., class_indexes], tensor.name))
    model.graph.output[0].type.tensor_type.shape.dim[-1].dim_value = len(class_indexes)
    model.graph.ClearField("value_info")


def set_input_height(model: onnx.ModelProto, height: int) -> None:
    """Accept lines of `height` pixels. Only the pooling of all feature rows into one depends on it."""
    [pooling] = (node for node in model.graph.node if node.op_type == "AveragePool")
    for attribute in pooling.attribute:
        if attribute.name in ("kernel_shape", "strides"):
            attribute.ints[0] = height // INPUT_ROWS_PER_FEATURE_ROW
    model.graph.input[0].type.tensor_type.shape.dim[2].dim_value = height
    model.graph.ClearField("value_info")


def quantize_convolutions(model: onnx.ModelProto) -> None:
    """Replace the large 1×1 convolutions, which take most of the time, with 8-bit matrix products."""
    tensors = {tensor.name: tensor for tensor in model.graph.initializer}
    nodes = []
    for node in model.graph.node:
        if node.op_type == "Conv" and _is_quantizable(kernel := tensors[node.input[1]]):
            nodes += _quantize_convolution(model.graph, node, kernel)
        else:
            nodes.append(node)
    model.graph.ClearField("node")
    model.graph.node.extend(nodes)
    model.opset_import.append(helper.make_opsetid(FUSED_DOMAIN, 1))


def _is_quantizable(kernel: onnx.TensorProto) -> bool:
    shape: list[int] = list(kernel.dims)
    return shape[2:] == [1, 1] and min(shape[:2]) >= MIN_QUANTIZED_CHANNEL_COUNT


def _quantize_convolution(
    graph: onnx.GraphProto, node: onnx.NodeProto, kernel: onnx.TensorProto
) -> list[onnx.NodeProto]:
    """Quantize `kernel`, and return the nodes that replace `node`."""
    input_name, scales_name, product_name = (f"{node.output[0]}.{suffix}" for suffix in ("input", "scales", "product"))
    weights = numpy_helper.to_array(kernel)[:, :, 0, 0].T
    scales = np.abs(weights).max(axis=0, initial=1e-12) / MAX_QUANTIZED_WEIGHT
    kernel.CopyFrom(numpy_helper.from_array(np.round(weights / scales).astype(np.int8), kernel.name))
    graph.initializer.append(numpy_helper.from_array(scales, scales_name))
    product_inputs = [input_name, kernel.name, scales_name]
    return [
        helper.make_node("Transpose", node.input[:1], [input_name], perm=[0, 2, 3, 1]),
        helper.make_node("DynamicQuantizeMatMul", product_inputs, [product_name], domain=FUSED_DOMAIN),
        helper.make_node("Transpose", [product_name], node.output, perm=[0, 3, 1, 2]),
    ]
