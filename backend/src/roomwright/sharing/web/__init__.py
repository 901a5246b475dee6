"""What a browser, a social network or the phone's system fetches for a link."""
