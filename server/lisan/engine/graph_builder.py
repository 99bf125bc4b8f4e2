"""A small builder for ONNX graphs. A tensor is referred to by its name."""

from collections.abc import Sequence
from pathlib import Path
from typing import Any

import numpy as np
import onnx
from numpy.typing import ArrayLike, DTypeLike, NDArray
from onnx import helper, numpy_helper

# The newest versions that ONNX Runtime's JavaScript builds are known to load.
OPSET_VERSION = 17
IR_VERSION = 8
# The domain of ONNX Runtime's fused operators.
FUSED_DOMAIN = "com.microsoft"

Shape = Sequence[int | str]


class GraphBuilder:
    def __init__(self) -> None:
        self._nodes: list[onnx.NodeProto] = []
        self._constants: list[onnx.TensorProto] = []
        self._inputs: list[onnx.ValueInfoProto] = []
        self._outputs: list[onnx.ValueInfoProto] = []

    def add_input(self, name: str, dtype: DTypeLike, shape: Shape) -> str:
        self._inputs.append(_describe_tensor(name, dtype, shape))
        return name

    def add_output(self, name: str, tensor: str, dtype: DTypeLike, shape: Shape) -> None:
        self._nodes.append(helper.make_node("Identity", [tensor], [name]))
        self._outputs.append(_describe_tensor(name, dtype, shape))

    def add_constant(self, value: ArrayLike, dtype: DTypeLike) -> str:
        name = f"constant_{len(self._constants)}"
        self._constants.append(numpy_helper.from_array(np.asarray(value, dtype), name))
        return name

    def add_external_constant(self, value: NDArray[Any], file_name: str) -> str:
        """Add a constant whose bytes are the whole of `file_name`, which the caller writes beside the graph."""
        tensor = onnx.TensorProto(
            name=f"constant_{len(self._constants)}",
            data_type=helper.np_dtype_to_tensor_dtype(value.dtype),
            dims=value.shape,
            data_location=onnx.TensorProto.EXTERNAL,
            external_data=[onnx.StringStringEntryProto(key="location", value=file_name)],
        )
        self._constants.append(tensor)
        return tensor.name

    def add_node(self, operator: str, *inputs: str, **attributes: Any) -> str:
        """Add a node with one output. An empty string omits an optional input."""
        output = f"{operator}_{len(self._nodes)}"
        self._nodes.append(helper.make_node(operator, inputs, [output], **attributes))
        return output

    def write_file(self, path: Path) -> None:
        graph = helper.make_graph(self._nodes, path.stem, self._inputs, self._outputs, self._constants)
        opsets = [helper.make_opsetid("", OPSET_VERSION), helper.make_opsetid(FUSED_DOMAIN, 1)]
        model = helper.make_model(graph, opset_imports=opsets, ir_version=IR_VERSION)
        path.write_bytes(model.SerializeToString())


def _describe_tensor(name: str, dtype: DTypeLike, shape: Shape) -> onnx.ValueInfoProto:
    return helper.make_tensor_value_info(name, helper.np_dtype_to_tensor_dtype(np.dtype(dtype)), shape)
