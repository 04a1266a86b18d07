"""Reads the admin queue. Moderators never see the items about their own content."""
