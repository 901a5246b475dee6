"""Users, their sign-in sessions and the ways to start one."""
