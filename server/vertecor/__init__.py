"""The Vertecor server."""
