# Chemical products, by use.

classes:
  - id: cement-on-site
    label: emploi du ciment
    links:
      RG-8: emploi des ciments dans les chantiers
      RA-14:
        [
          travaux effectués dans une exploitation ou une entreprise agricole,
          travaux effectués par des artisans ruraux,
        ]
  - id: cement-public-works
    label: emploi du ciment dans les travaux publics
    links:
      RG-8: ciments dans les chantiers du bâtiment et des travaux publics
  - id: formwork-oil
    label: huiles de décoffrage
    links:
      RG-36: huiles de décoffrage du béton
      RA-25: huiles de décoffrage du béton
  - id: cutting-fluids
    label: huiles et fluides de coupe
    links:
      RG-36: [travaux d'usinage mécanique des métaux, brouillards d'huile minérale]
      RG-36bis: travaux d'usinage par enlèvement ou déformation de matière
      RG-49: éthanolamines ou de produits en contenant
      RG-49bis: éthanolamines ou de produits en contenant
      RG-65: benzisothiazoline-3-one
      RG-66bis: aérosols d'huile de coupe contaminée
      RA-25: brouillards d'huile minérale
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: lubricants
    label: huiles et graisses de mécanique
    links:
      RG-36: travaux d'entretien, de réparation et de mise au point mécanique
      RA-25: emploi de lubrifiants et de fluides de refroidissement
  - id: used-engine-oil
    label: huiles de vidange
    links:
      RG-36bis: avec des huiles moteur usagées
  - id: metal-forming-oil
    label: huiles de mise en forme et de trempe
    links:
      RG-36: tréfilage, forgeage, laminage, trempe à l'huile
      RG-36bis: déformation de matière ou travaux de traitement des métaux
  - id: petrol-handling
    label: manipulation de carburants
    links:
      RG-4: transvasement, manipulation de ces carburants
      RG-4bis: transvasement, manipulation de ces carburants
      RG-84: emploi, manipulation des solvants
      RA-19: transvasement, manipulation de ces carburants
      RA-48: des carburants
  - id: petrol-tools
    label: carburant des outils à moteur
    links:
      RG-4: manipulation de ces carburants
      RA-19: engins ou d'outils à moteur thermique
  - id: solvent-coatings
    label: peintures, vernis et colles à solvants
    links:
      RG-4bis: vernis, peintures, émaux, mastics
      RG-84:
        [
          'emploi de vernis, peintures, émaux, mastic, colles, laques',
          'emploi, manipulation des solvants',
        ]
      RA-19bis: vernis, peintures, émaux, mastics
      RA-48: des peintures, des colles, des vernis
  - id: benzene-coatings
    label: peintures, encres et colles renfermant du benzène
    links:
      RG-4: emploi de vernis, peintures, émaux, mastics, encre, colles
      RA-19: emploi du benzène comme solvant
  - id: cleaning-solvents
    label: nettoyage et dilution aux solvants
    links:
      RG-84:
        [
          'de nettoyage, comme décapants, dissolvants ou diluants',
          'emploi, manipulation des solvants',
        ]
      RA-48: de décapage, de dissolution ou de dilution
  - id: laboratory-solvents
    label: solvants de laboratoire et de synthèse
    links:
      RG-84:
        [
          'réactifs de laboratoire, dans les synthèses organiques, en pharmacie, dans les cosmétiques',
          'emploi, manipulation des solvants',
        ]
      RA-48: des cosmétiques, des produits pharmaceutiques, des réactifs de laboratoire
  - id: chlorinated-degreasing
    label: dégraissage aux solvants chlorés
    links:
      RG-12: trichloroéthylène, tétrachloroéthylène
      RG-101: appareillages mécaniques ou électriques, de pièces métalliques avant 1995
      RA-21: trichloroéthylène, tétrachloroéthylène
  - id: polyurethane-coatings
    label: peintures et vernis polyuréthanes
    links:
      RG-62: application de vernis et laques de polyuréthanes
      RA-43: application de vernis et laques de polyuréthanes
  - id: polyurethane-foams
    label: mousses polyuréthanes
    links:
      RG-62: application de ces mousses à l'état liquide
      RA-43: application de mousses polyuréthanes
  - id: polyurethane-adhesives
    label: colles polyuréthanes
    links:
      RG-62: colles à base de polyuréthanes
      RA-43: colles à base de polyuréthanes
  - id: epoxy-resins
    label: résines époxy
    links:
      RG-51: colles, vernis, peintures à base de résines époxydiques
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
  - id: amine-hardeners
    label: durcisseurs et catalyseurs aminés
    links:
      RG-49: emploi et manipulation des amines aliphatiques
      RG-49bis: emploi et manipulation des amines aliphatiques
  - id: hexane-adhesives
    label: collage du cuir et du plastique
    links:
      RG-59: travaux de collage, notamment sur cuir ou matière plastique
      RA-41: travaux de collage, notamment sur cuir ou matière plastique
  - id: lead-handling
    label: emploi du plomb
    links:
      RG-1: manipulation du plomb
      RA-18: manipulation du plomb
  - id: lead-paint
    label: anciennes peintures au plomb
    links:
      RG-1: matières recouvertes de peintures plombifères
      RA-18: matières recouvertes de peintures plombifères
  - id: lead-solder
    label: soudure au plomb
    links:
      RG-1: manipulation du plomb, de ses minerais, de ses alliages
      RA-18: soudure et étamage à l'aide d'alliage de plomb
  - id: lead-recycling
    label: récupération du plomb
    links:
      RG-1: récupération du vieux plomb
      RA-18: manipulation du plomb
  - id: cadmium-brazing
    label: brasage et découpe avec cadmium
    links:
      RG-61: [soudure avec alliage de cadmium, découpage au chalumeau ou soudure de pièces cadmiées]
      RA-42: [soudure avec alliage de cadmium, découpage au chalumeau ou soudure de pièces cadmiées]
  - id: cadmium-recycling
    label: récupération de métaux cadmiés
    links:
      RG-61: cadmium, de ses alliages et de ses composés
      RG-61bis: récupération de matières métalliques recyclables contenant du cadmium
  - id: chrome-plating
    label: bains de chromage
    links:
      RG-10: chromage électrolytique des métaux
      RG-10bis: chromage électrolytique des métaux
      RG-10ter: mise au bain dans les unités de chromage électrolytique dur
      RA-34: manipulation de l'acide chromique
  - id: chromate-primers
    label: apprêts anticorrosion aux chromates
    links:
      RG-10: du chromate de zinc
      RA-34: du chromate de zinc
  - id: nickel-plating
    label: bains de nickelage
    links:
      RG-37: nickelage électrolytique des métaux
      RG-37bis: nickelage électrolytique des métaux
  - id: hydrofluoric-acid
    label: emploi d'acide fluorhydrique
    links:
      RG-32: travaux mettant en contact avec le fluor, l'acide fluorhydrique
  - id: cobalt-handling
    label: emploi du cobalt
    links:
      RG-65: cobalt et ses dérivés
      RG-70: emploi et manipulation du cobalt
  - id: beryllium-alloys
    label: alliages au béryllium
    links:
      RG-33: usinage du béryllium, de ses alliages
  - id: engine-exhaust
    label: gaz d'échappement
    links:
      RG-64: moteurs à allumage commandé
      RA-40: moteurs à allumage commandé
  - id: furnace-gases
    label: gaz des fours et des chaudières
    links:
      RG-64: foyers industriels, de gazogènes, d'appareils de chauffage
      RA-40: foyers industriels, de gazogènes, d'appareils de chauffage
  - id: soot-removal
    label: suies des chaudières et des cheminées
    links:
      RG-16: travaux de ramonage et d'entretien de chaudières
      RG-16bis: travaux de ramonage et d'entretien de chaudières
      RG-36bis: ramonage et de nettoyage de chaudières et de cheminées
      RA-25bis: ramonage et de nettoyage de chaudières et de cheminées
      RA-35: suies de combustion du charbon
      RA-35bis: travaux de ramonage et d'entretien de chaudières
  - id: coal-tar
    label: goudrons, huiles et brais de houille
    links:
      RG-16: manipulation des goudrons, huiles et brais de houille
      RG-16bis: l'emploi de goudrons de houille, huiles et brais de houille
      RA-35: manipulation des goudrons de houille
      RA-35bis: l'emploi des goudrons, huiles et brais de houille
  - id: road-binders
    label: liants routiers
    links:
      RG-16: travaux routiers
      RG-16bis: [application de revêtements routiers, l'emploi de goudrons de houille]
      RG-36bis: fluxant des bitumes
      RA-35: manipulation des goudrons de houille
      RA-35bis: l'emploi des goudrons, huiles et brais de houille
  - id: formaldehyde-disinfection
    label: désinfection au formol
    links:
      RG-43: opérations de désinfection
      RA-28: travaux de désinfection
      RA-28bis: opérations de désinfection
  - id: formaldehyde-fixation
    label: conservation des tissus au formol
    links:
      RG-43: emploi et manipulation de l'aldéhyde formique
      RG-43bis: laboratoires d'histologie, d'anatomo-cyto-pathologie et en thanatopraxie
      RA-28: l'emploi de l'aldéhyde formique
  - id: formaldehyde-adhesives
    label: colles et résines au formol
    links:
      RG-43: travaux de collage exécutés avec des matières plastiques
      RA-28: l'emploi de l'aldéhyde formique
  - id: pesticide-use
    label: emploi de pesticides
    links:
      RG-102: la manipulation ou l'emploi de ces produits
      RA-58: la manipulation ou l'emploi de ces produits
      RA-59: la manipulation ou l'emploi de ces produits
      RA-61: la manipulation ou l'emploi de ces produits
  - id: treated-crops
    label: contact avec des cultures ou des animaux traités
    links:
      RG-102: contact avec les cultures, les surfaces, les animaux traités
      RA-58: contact avec les cultures, les surfaces, les animaux traités
      RA-59: contact avec les cultures, les surfaces, les animaux traités
      RA-61: contact avec les cultures, les surfaces, les animaux traités
  - id: insecticide-use
    label: traitements insecticides et fongicides
    links:
      RG-34: organophosphorés anticholinestérasiques
      RA-11: traitements insecticides et fongicides
  - id: herbicide-use
    label: traitements herbicides
    links:
      RG-14: travaux de désherbage
      RA-13: travaux de désherbage
  - id: arsenical-vine-treatment
    label: anciens traitements arsenicaux de la vigne
    links:
      RG-20: emploi de pesticides arsenicaux
      RA-10: traitements anticryptogamiques de la vigne
  - id: wood-preservatives
    label: produits de préservation du bois
    links:
      RG-14: traitement des charpentes en place
      RA-13: traitement des charpentes en place
      RA-13bis: traitements des bois coupés, charpentes et pièces de menuiserie
  - id: methyl-methacrylate
    label: résines méthacryliques
    links:
      RG-65: acrylates et méthacrylates
      RG-82: l'emploi de méthacrylate de méthyle
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: industrial-dyes
    label: mise en œuvre de colorants
    links:
      RG-15: manipulation des amines aromatiques
      RG-15bis: matières colorantes
      RG-15ter: colorants dans l'industrie textile, l'imprimerie, l'industrie du cuir
      RG-66: préparation et mise en œuvre de colorants
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
