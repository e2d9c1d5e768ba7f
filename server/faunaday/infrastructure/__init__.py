"""Mail, PDF and spreadsheet output, HTML pages, rate limits and file storage."""
