"""Development entry points and fakes. The release never imports this package."""
