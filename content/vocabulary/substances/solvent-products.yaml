families: [solvents]
classes:
  - id: organic-solvents
    label: solvants organiques liquides
    links:
      RG-84: solvants organiques liquides à usage professionnel
      RA-48: solvants organiques liquides à usage professionnel
entries:
  - name: solvants
    synonyms: [solvents]
    classes: [organic-solvents]
  - name: solvants organiques
    synonyms: [organic solvents, composés organiques volatils, COV, vapeurs de solvants]
    classes: [organic-solvents]
    links:
      RG-4: le benzène et tous les produits en renfermant
      RA-19: le benzène et tous les produits en renfermant
      RG-4bis: 'le benzène, le toluène, les xylènes'
      RA-19bis: 'le benzène, le toluène, les xylènes'
      RG-12: hydrocarbures aliphatiques halogénés énumérés ci-après
      RA-21: hydrocarbures aliphatiques halogénés énumérés ci-après
      RG-59: produits contenant de l'hexane
      RA-41: produits contenant de l'hexane
  - name: diluant
    synonyms:
      [diluant cellulosique, diluant synthétique, diluant de nettoyage, diluant peinture, thinner]
    links:
      RG-84: 'solvants organiques liquides à usage professionnel'
      RG-4bis: 'décapants, dissolvants ou diluants'
      RA-48: de dissolution ou de dilution
      RA-19bis: de dissolution ou de dilution
  - name: dissolvant
    synonyms: [dissolvant pour vernis]
    links:
      {
        RG-84: 'solvants organiques liquides à usage professionnel',
        RA-48: de dissolution ou de dilution,
      }
  - name: décapant solvanté
    synonyms: [décapant peinture]
    links:
      RG-12: dichlorométhane
      RG-84: solvants organiques liquides à usage professionnel
      RA-21: dichlorométhane
      RA-48: de décapage, de dissolution ou de dilution
  - name: dégraissant solvanté
    synonyms:
      [solvant de dégraissage, solvant de nettoyage, nettoyant freins, fontaine de dégraissage]
    links:
      RG-84: 'solvants organiques liquides à usage professionnel'
      RA-48: des produits d'entretien
  - name: peinture solvantée
    synonyms:
      [
        peinture glycéro,
        peinture glycérophtalique,
        peinture cellulosique,
        vernis solvanté,
        laque cellulosique,
        lasure solvantée,
      ]
    links:
      RG-84: 'solvants organiques liquides à usage professionnel'
      RA-48: 'des peintures, des colles, des vernis'
  - name: colle solvantée
    synonyms: [colle néoprène, colle contact]
    links:
      RG-84: 'solvants organiques liquides à usage professionnel'
      RA-48: 'des peintures, des colles, des vernis'
      RG-59: avec des produits contenant de l'hexane
      RA-41: avec des produits contenant de l'hexane
  - name: encre solvantée
    synonyms: [encre d'imprimerie, encre de sérigraphie]
    links:
      RG-84: 'solvants organiques liquides à usage professionnel'
      RA-48: des encres
      RG-4bis: "encres, colles, produits d'entretien renfermant du benzène, du toluène et des xylènes"
      RA-19bis: "encres, produits d'entretien contenant du benzène, du toluène, des xylènes"
