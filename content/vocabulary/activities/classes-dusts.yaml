# Mineral, metal and plant dusts.

classes:
  - id: asbestos-maintenance
    label: intervention sur des matériaux amiantés
    links:
      RG-30: revêtus ou contenant des matériaux à base d'amiante
      RG-30bis: maintenance effectués sur des équipements contenant des matériaux à base d'amiante
      RG-30ter: maintenance effectués sur des équipements contenant des matériaux à base d'amiante
      RA-47: revêtus ou contenant des matériaux à base d'amiante
      RA-47bis: maintenance effectués sur des équipements contenant des matériaux à base d'amiante
      RA-47ter: maintenance effectués sur des équipements contenant des matériaux à base d'amiante
  - id: asbestos-cutting
    label: découpe et ponçage de matériaux amiantés
    links:
      RG-30: revêtus ou contenant des matériaux à base d'amiante
      RG-30bis: découpe et de ponçage de matériaux contenant de l'amiante
      RG-30ter: découpe et de ponçage de matériaux contenant de l'amiante
      RA-47: revêtus ou contenant des matériaux à base d'amiante
      RA-47bis: découpe et de ponçage de matériaux contenant de l'amiante
      RA-47ter: découpe et de ponçage de matériaux contenant de l'amiante
  - id: asbestos-insulation
    label: pose et dépose d'isolants amiantés
    links:
      RG-30: calorifugeage au moyen de produits contenant de l'amiante
      RG-30bis: pose et de dépose de matériaux isolants à base d'amiante
      RG-30ter: pose et de dépose de matériaux isolants à base d'amiante
      RA-47: calorifugeage au moyen de produits contenant de l'amiante
      RA-47bis: pose et de dépose de matériaux isolants à base d'amiante
      RA-47ter: pose et de dépose de matériaux isolants à base d'amiante
  - id: asbestos-removal
    label: retrait de matériaux amiantés
    links:
      RG-30: démolition d'appareils et de matériaux contenant de l'amiante, déflocage
      RG-30bis: travaux de retrait d'amiante
      RG-30ter: travaux de retrait d'amiante
      RA-47: démolition d'appareils et de matériaux contenant de l'amiante, déflocage
      RA-47bis: travaux de retrait d'amiante
      RA-47ter: travaux de retrait d'amiante
  - id: asbestos-shipyards
    label: amiante à bord des navires
    links:
      RG-30: revêtus ou contenant des matériaux à base d'amiante
      RG-30bis: travaux de construction et de réparation navale
      RG-30ter: travaux de construction et de réparation navale
  - id: asbestos-heat-protection
    label: protections en amiante contre la chaleur
    links:
      RG-30: port habituel de vêtements contenant de l'amiante
      RG-30ter: port habituel de vêtements contenant de l'amiante
      RA-47: travaux exposant à l'inhalation de poussières d'amiante
      RA-47ter: port habituel de vêtements contenant de l'amiante
  - id: silica-construction
    label: poussières de silice des chantiers
    links:
      RG-25: travaux de construction, d'entretien et de démolition
      RA-22: poussières minérales renfermant de la silice cristalline
  - id: silica-cutting
    label: sciage et ponçage de matériaux siliceux
    links:
      RG-25: ponçage et sciage à sec de matériaux
      RA-22: poussières minérales renfermant de la silice cristalline
  - id: silica-stonework
    label: taille de roches siliceuses
    links:
      RG-25: taille et polissage de roches
      RA-22: poussières minérales renfermant de la silice cristalline
  - id: silica-extraction
    label: extraction de roches siliceuses
    links:
      RG-25: forage, d'abattage, d'extraction et de transport de minerais ou de roches
  - id: silica-crushing
    label: broyage de roches siliceuses
    links:
      RG-25: concassage, broyage, tamisage et manipulation effectués à sec
      RA-22: poussières minérales renfermant de la silice cristalline
  - id: silica-foundry
    label: sables de fonderie
    links:
      RG-25: travaux de fonderie exposant aux poussières de sables
  - id: silica-ceramics
    label: silice du verre et de la céramique
    links:
      RG-25: de verre, de porcelaine, de faïence et autres produits céramiques
  - id: wood-dust
    label: poussières de bois
    links:
      RG-47:
        [
          'manipulation, traitement et usinage des bois',
          'sciage, fraisage, rabotage, perçage et ponçage',
        ]
      RA-36:
        [
          'manipulation, traitement et usinage des bois',
          'sciage, fraisage, rabotage, perçage et ponçage',
        ]
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation, traitement et usinage des bois
  - id: wood-moulds
    label: moisissures du bois
    links:
      RG-66bis: pâte à papier et poussières de bois
  - id: arc-welding
    label: fumées de soudage à l'arc
    links:
      RG-44: soudure à l'arc des aciers doux
  - id: carbide-sharpening
    label: affûtage de métaux durs
    links:
      RG-65: cobalt et ses dérivés
      RG-70: emploi et manipulation du cobalt
      RG-70bis: affûtage d'outils ou pièces en carbures métalliques frittés
  - id: plant-fibre-dust
    label: poussières de coton, de lin et de chanvre
    links:
      RG-66: cardage, peignage, filature et tissage de textiles d'origine végétale
      RG-90: poussières de coton, lin, chanvre, sisal
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: underground-mining
    label: travail au fond de la mine
    links:
      RG-19: travaux effectués dans les mines, carrières
      RG-23: travaux exécutés dans les mines
      RG-28: travaux souterrains effectués à des températures égales ou supérieures à 20 °C
      RG-46: travaux en mines souterraines
      RG-77: travaux en mines souterraines
  - id: coal-mining
    label: mines de charbon
    links:
      RG-25: travaux au fond dans les mines de houille
      RG-43bis: résines urée formol pour la consolidation de terrain
      RG-91: travaux au fond dans les mines de charbon
      RG-93: puits de retour d'air des mines de charbon
  - id: iron-mining
    label: mines de fer
    links:
      RG-44: traitement des minerais de fer
      RG-44bis: au fond dans les mines de fer
      RG-94: au fond dans les mines de fer
