families: [other-chemicals]
entries:
  - name: chlorobenzène
    cas: { 108-90-7: labour_code }
    synonyms: [monochlorobenzène]
    links:
      RG-9: monochlorobenzène
      RG-84: hydrocarbures halogénés liquides
      RA-48: hydrocarbures halogénés liquides
