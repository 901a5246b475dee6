"""Password reset by e-mail."""
