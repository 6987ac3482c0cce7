DROP TABLE audit_events, accounts;
