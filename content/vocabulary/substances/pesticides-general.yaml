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
    synonyms:
      [
        produits phytosanitaires,
        produits phytopharmaceutiques,
        produits phytos,
        phytosanitaires,
        phytos,
        traitements phytosanitaires,
        produits de traitement des cultures,
        produits de protection des plantes,
        produits agrochimiques,
        plant protection products,
      ]
    classes: [pesticides]
  - name: pesticides sensibilisants
    synonyms: [produits phytosanitaires sensibilisants]
    classes: [skin-sensitisers, respiratory-sensitisers]
    links:
      RG-65: [Insecticides organochlorés, Dithiocarbamates]
      RG-66: utilisation de fungicides
  - name: herbicides
    synonyms: [désherbants, débroussaillants, défoliants, défanants, weedkiller]
    classes: [pesticides]
    links:
      RG-14: travaux de désherbage
      RA-13: travaux de désherbage
  - name: insecticides
    synonyms: [produits de désinsectisation]
    classes: [pesticides]
    links:
      RG-34: organophosphorés anticholinestérasiques
      RG-65: Insecticides organochlorés
      RA-11: traitements insecticides et fongicides
  - name: fongicides
    synonyms: [anticryptogamiques, anti-mildiou, fungicides]
    classes: [pesticides, fungicides]
    links:
      RA-10: traitements anticryptogamiques de la vigne
      RA-11: traitements insecticides et fongicides
  - name: acaricides
    synonyms: [miticides]
    classes: [pesticides]
  - name: nématicides
    synonyms: [nematocides]
    classes: [pesticides]
  - name: molluscicides
    synonyms: [anti-limaces, hélicides]
    classes: [pesticides]
  - name: rodenticides
    synonyms: [raticides, souricides, taupicides, mort-aux-rats]
    classes: [pesticides]
  - name: fumigants
    synonyms: [produits de fumigation]
    classes: [pesticides]
    links:
      RG-26: emploi du bromure de méthyle
      RA-23: emploi du bromure de méthyle
  - name: régulateurs de croissance des plantes
    synonyms: [raccourcisseurs de paille, antigerminatifs, plant growth regulators]
    classes: [pesticides]
  - name: semences traitées
    synonyms: [semences enrobées, produits de traitement des semences, treated seeds]
    classes: [pesticides]
    links: { RA-12: 'traitement, conservation et utilisation de semences' }
