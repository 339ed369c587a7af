DROP TABLE phrases, dictionary_inflections, dictionary_records, datasets;
