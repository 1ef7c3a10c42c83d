families: [pesticides]
classes:
  - id: veterinary-antiparasitics
    label: antiparasitaires vétérinaires
    links:
      RG-102: ainsi qu'aux biocides et aux antiparasitaires vétérinaires
      RA-58: ainsi qu'aux biocides et aux antiparasitaires vétérinaires
      RA-59: ainsi qu'aux biocides et aux antiparasitaires vétérinaires
      RA-61: ainsi qu'aux biocides et aux antiparasitaires vétérinaires
entries:
  - name: antiparasitaires vétérinaires
    synonyms:
      [
        antiparasitaires,
        vermifuges vétérinaires,
        anthelminthiques vétérinaires,
        antipuces,
        veterinary antiparasitics,
      ]
    classes: [veterinary-antiparasitics]
  - name: albendazole
    cas: { 54965-21-8: sandre }
    classes: [veterinary-antiparasitics]
  - name: closantel
    cas: { 57808-65-8: sandre }
    classes: [veterinary-antiparasitics]
  - name: dicyclanil
    cas: { 112636-83-6: sandre }
    classes: [veterinary-antiparasitics]
  - name: fenbendazole
    cas: { 43210-67-9: sandre }
    classes: [veterinary-antiparasitics]
  - name: flubendazole
    cas: { 31430-15-6: sandre }
    classes: [veterinary-antiparasitics]
  - name: ivermectine
    cas: { 70288-86-7: sandre }
    synonyms: [ivermectin]
    classes: [veterinary-antiparasitics]
  - name: mébendazole
    cas: { 31431-39-7: sandre }
    classes: [veterinary-antiparasitics]
  - name: moxidectine
    cas: { 113507-06-5: sandre }
    synonyms: [moxidectin]
    classes: [veterinary-antiparasitics]
  - name: nitenpyrame
    cas: { 150824-47-8: sandre }
    synonyms: [nitenpyram]
    classes: [veterinary-antiparasitics]
  - name: nitroxinil
    cas: { 1689-89-0: sandre }
    synonyms: [nitroxynil]
    classes: [veterinary-antiparasitics]
  - name: oxfendazole
    cas: { 53716-50-0: sandre }
    classes: [veterinary-antiparasitics]
  - name: oxyclozanide
    cas: { 2277-92-1: sandre }
    classes: [veterinary-antiparasitics]
  - name: praziquantel
    cas: { 55268-74-1: sandre }
    classes: [veterinary-antiparasitics]
  - name: tétramisole
    cas: { 5036-02-2: tsca }
    synonyms: [lévamisole]
    classes: [veterinary-antiparasitics]
  - name: toltrazuril
    cas: { 69004-03-1: sandre }
    classes: [veterinary-antiparasitics]
  - name: triclabendazole
    cas: { 68786-66-3: sandre }
    classes: [veterinary-antiparasitics]
