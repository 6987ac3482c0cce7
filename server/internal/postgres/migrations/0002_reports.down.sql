DROP TABLE pending_report_photos, report_notes, report_messages, report_status_changes, reports;
