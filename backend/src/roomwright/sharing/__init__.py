"""Share links, what they give access to, and the live channel of a plan."""
