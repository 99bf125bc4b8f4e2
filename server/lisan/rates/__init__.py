"""Exchange rates: the feed, the stored snapshots, the refresh job and `GET /rates`."""
