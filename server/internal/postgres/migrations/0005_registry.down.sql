DROP TABLE file_references, uploaded_files, form_versions, services, service_groups;
