families: [pesticides]
classes:
  - id: pesticides
    label: pesticides
    links:
      RG-102: Travaux exposant habituellement aux pesticides
      RA-58: Travaux exposant habituellement aux pesticides
      RA-59: Travaux exposant habituellement aux pesticides
      RA-61: Travaux exposant habituellement aux pesticides
entries:
  - name: pesticides
    synonyms: [produits phytosanitaires, produits phytopharmaceutiques]
    classes: [pesticides]
