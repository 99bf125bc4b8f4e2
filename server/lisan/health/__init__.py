"""The status route for load balancers and operators."""
