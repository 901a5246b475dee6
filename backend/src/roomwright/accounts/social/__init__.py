"""Sign-in with Google and Apple through OpenID Connect."""
