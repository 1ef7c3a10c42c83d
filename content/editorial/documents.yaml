# Cited documents other than code articles. `date` is omitted where the document gives no full date.
ameli-2019:
  label: Assurance Maladie, bilan 2019
  url: https://www.ameli.fr/assure/actualites/accidents-du-travail-et-maladies-professionnelles-en-entreprise-quel-bilan-2019
  date: 2020-10-20
ameli-2022:
  label: Assurance Maladie, bilan 2022
  url: https://www.assurance-maladie.ameli.fr/qui-sommes-nous/publications-reference/assurance-maladie-risques-professionnels/rapports-annuels
actu-environnement-anses:
  label: Actu-Environnement, octobre 2020
  url: https://www.actu-environnement.com/ae/news/maladies-professionnelles-tableaux-guide-methodologique-elaboration-expertise-collective-anses-36253.php4
actu-environnement-2024:
  label: Assurance Maladie, citée par Actu-Environnement
  url: https://www.actu-environnement.com/ae/news/maladies-professionnelles-hausse-statistiques-2024-at-mp-47135.php4
  date: 2025-11-25
bimsa:
  label: MSA, Le Bimsa
cgss-contacts:
  label: Service Public (numéro national) ; site relevé dans des documents publics non officiels
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1020
  date: 2026-09-24
decree-55-806:
  label: Décret n° 55-806 (copie d’Etalab)
  url: https://github.com/etalab/lois-non-codifiees-et-reglements-francais/blob/bc8b10d73781f4c996ccd3da9714053d1588b087/decret/1955/decret-n55-806-du-17-juin-1955/README.md
  date: 1955-06-17
decree-85-1353:
  label: Décret n° 85-1353
  url: https://www.legifrance.gouv.fr/jorf/id/JORFTEXT000000866621
  date: 1985-12-17
decree-99-95:
  label: Décret n° 99-95
  url: https://www.legifrance.gouv.fr/jorf/id/JORFTEXT000000575559
  date: 1999-02-15
decree-2005-368:
  label: Décret n° 2005-368
  url: https://www.legifrance.gouv.fr/jorf/id/JORFTEXT000000257037
  date: 2005-04-19
decree-2012-665:
  label: Décret n° 2012-665
  url: https://www.legifrance.gouv.fr/jorf/id/JORFTEXT000025804441
  date: 2012-05-04
decree-2020-1131:
  label: Décret n° 2020-1131
  url: https://www.legifrance.gouv.fr/jorf/id/JORFTEXT000042328917
  date: 2020-09-14
decree-2023-946:
  label: Décret n° 2023-946
  url: https://www.legifrance.gouv.fr/jorf/id/JORFTEXT000048206681
  date: 2023-10-14
decree-2026-901:
  label: Décret n° 2026-901
  url: https://www.legifrance.gouv.fr/jorf/id/JORFTEXT000054909329
  date: 2026-09-24
decree-2026-902:
  label: Décret n° 2026-902
  url: https://www.legifrance.gouv.fr/jorf/id/JORFTEXT000054909480
  date: 2026-09-24
dinum-domains:
  label: DINUM, noms de domaine du secteur public
  url: https://github.com/etalab/noms-de-domaine-organismes-secteur-public/blob/fe23ea940eedb8c0b745fcbcf7f1fad505fa3c7e/urls.txt
  date: 2024-12-02
face-au-risque-2023:
  label: Assurance Maladie, citée par Face au Risque
  url: https://faceaurisque.com/2024/12/23/accidents-du-travail-2023-rapport-assurance-maladie
  date: 2024-12-23
hal-centenary:
  label: Les maladies professionnelles 100 ans après (HAL)
  url: https://shs.hal.science/halshs-02337086v1
inrs-2020:
  label: Assurance Maladie, citée par l’INRS
  url: https://inrs.fr/actualites/chiffres-sinistralite-2020
inrs-surveillance:
  label: Santé publique France, guide du programme de surveillance, décembre 2024
  url: https://portaildocumentaire.inrs.fr/Default/doc/SYRACUSE/741071/programme-de-surveillance-des-maladies-a-caractere-professionnel-mcp-guide-methodologique
istnf-crppe:
  label: ISTNF, présentation du décret n° 2019-1233
  url: https://istnf.fr/info-262
  date: 2019-12-09
law-72-965:
  label: Loi n° 72-965
  url: https://www.legifrance.gouv.fr/affichTexte.do?cidTexte=JORFTEXT000000322318&categorieLien=cid
  date: 1972-10-25
ma-sante-2024:
  label: Assurance Maladie, citée par Ma Santé
  url: https://ma-sante.news/malaise-surcharge-precarite-pourquoi-meurt-on-au-travail
pic-2021:
  label: Assurance Maladie, citée par PIC Magazine
  url: https://mobile.pic-magazine.fr/actualite/sante-securite-au-travail/plus-de-600-000-at-en-2021
sante-et-travail-1919:
  label: Santé & Travail, avril 2020
  url: https://www.sante-et-travail.fr/1919-2019-loi-sous-reconnaissance-maladies-professionnelles-a-100-ans
senate-amendment-708:
  label: Sénat, amendement n° 708 au projet de loi de financement de la sécurité sociale
  url: https://conferenceconsensuslogement.senat.fr/enseance/2025-2026/122/Amdt_708.html
  date: 2025-11-15
senate-farmers:
  label: Rapport du Sénat
  url: https://senat.fr/rap/l02-068-33/l02-068-3363.html
senate-figures:
  label: Assurance Maladie, citée par un rapport du Sénat
  url: https://senat.fr/rap/l08-083-6/l08-083-62.html
senate-history:
  label: Rapport du Sénat
  url: https://senat.fr/rap/l18-111-1/l18-111-118.html
service-public-claim:
  label: 'Service Public, « Maladie professionnelle : démarches à effectuer »'
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F176
  date: 2025-05-06
service-public-cramif:
  label: Service Public
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F175
  date: 2026-11-01
service-public-fiva:
  label: Service Public, indemnisation par le Fiva
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F174
  date: 2026-02-27
service-public-phones:
  label: Service Public
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1020
  date: 2026-09-24
form-16130:
  label: Formulaire Cerfa 16130 (régime général)
  url: https://www.formulaires.service-public.gouv.fr/gf/cerfa_16130.do
  date: 2025-04-08
form-10131:
  label: Formulaire Cerfa 10131 (salarié agricole)
  url: https://www.formulaires.service-public.gouv.fr/gf/cerfa_10131.do
  date: 2020-11-17
form-13661:
  label: Formulaire Cerfa 13661 (exploitant agricole)
  url: https://www.formulaires.service-public.gouv.fr/gf/cerfa_13661.do
  date: 2020-11-17
third-party-links:
  label: Adresse relevée dans des documents publics non officiels
wikipedia-inrs:
  label: Wikipédia, « Institut national de recherche et de sécurité »
  url: https://fr.m.wikipedia.org/wiki/Institut_national_de_recherche_et_de_s%C3%A9curit%C3%A9
