DROP TABLE lookup_rows, violations, invalid_documents, dataset_lists;
