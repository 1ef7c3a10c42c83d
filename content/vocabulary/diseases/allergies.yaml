# Allergic reactions. Asthma and rhinitis are in respiratory.yaml, eczema in skin.yaml.
classes:
  - id: allergic-conjunctivitis
    label: conjonctivite récidivante ou bilatérale
    links:
      RG-33: Conjonctivite aiguë ou récidivante
      RG-38: conjonctivite aiguë bilatérale
      RG-47: Conjonctivite
      RG-62: Blépharo-conjonctivite récidivante
      RG-63: conjonctivite aiguë bilatérale
      RG-74: Conjonctivite
      RG-82: Conjonctivite
      RG-95: conjonctivite aiguë bilatérale
      RA-26: conjonctivite aiguë bilatérale
      RA-36: cutanéo-muqueuse (cf tableau 44)
      RA-43: Blépharo-conjonctivite récidivante
      RA-44: conjonctivite aiguë bilatérale

entries:
  - label: allergie
    synonyms: [allergique, réaction allergique, sensibilisation, allergy]
    classes:
      [
        eczema,
        contact-urticaria,
        allergic-rhinitis,
        allergic-conjunctivitis,
        hypersensitivity-pneumonitis,
        asthma,
      ]
    main:
      label: allergies cutanées ou respiratoires à de nombreux produits
      tables: [RG-65, RG-66, RA-44, RA-45]
  - label: allergie cutanée
    synonyms:
      [
        allergie de la peau,
        dermatose allergique,
        sensibilisation cutanée,
        allergie des mains,
        skin allergy,
      ]
    classes: [eczema, contact-urticaria]
    links: { RG-24: manifestations cutanées d'allergie, RA-6: manifestations cutanées d'allergie }
    main:
      label: allergie cutanée ou allergie de la peau à de nombreux produits
      tables: [RG-65, RA-44]
  - label: allergie respiratoire
    synonyms: [sensibilisation respiratoire, respiratory allergy]
    classes: [allergic-rhinitis, hypersensitivity-pneumonitis, asthma]
    main:
      label: allergie respiratoire à de nombreux produits
      tables: [RG-66, RA-45]
  - label: conjonctivite allergique
    synonyms: [allergie oculaire, allergie des yeux, allergic conjunctivitis]
    classes: [allergic-conjunctivitis]
  - label: choc anaphylactique
    synonyms: [anaphylaxie, choc allergique, anaphylaxis]
    links: { RG-95: choc anaphylactique }
  - label: œdème de Quincke
    synonyms: [angio-œdème, angioedema]
    links: { RG-95: œdème de Quincke }
